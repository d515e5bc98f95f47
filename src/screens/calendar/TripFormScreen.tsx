import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {useHousehold} from '../../context/AppContext';
import {tripFormSchema} from '../../domain/forms/planForms';
import type {ScreenProps} from '../../navigation/types';
import {findById} from '../../utils/lists';
import {DateRangeFields} from './DateRangeFields';
import {NoteField} from './NoteField';
import {PlanForm} from './PlanForm';

export function TripFormScreen({route}: ScreenProps<'TripForm'>): ReactNode {
  const {id, day} = route.params;
  const trip = useHousehold(household => findById(household.trips, id));
  return (
    <PlanForm
      id={id}
      noun="days away"
      schema={tripFormSchema}
      initialValues={{
        type: 'trip',
        startDate: trip?.startDate ?? day,
        endDate: trip?.endDate ?? day,
        note: trip?.note ?? '',
      }}>
      <AppText color="secondaryText">
        Mark the days when nobody is home. They don’t lower your daily rate, and
        they push the run-out date back.
      </AppText>
      <DateRangeFields />
      <NoteField />
    </PlanForm>
  );
}
