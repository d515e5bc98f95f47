import {useFormikContext} from 'formik';
import type {ReactNode} from 'react';
import {DateField} from '../../components/form/DateField';
import {FieldRow} from '../../components/form/FieldRow';
import type {Day} from '../../types/records';

export function DateRangeFields(): ReactNode {
  const {values, setValues} = useFormikContext<{
    startDate: Day;
    endDate: Day;
  }>();

  function pushEndAlong(startDate: Day): void {
    if (startDate > values.endDate) {
      setValues({...values, startDate, endDate: startDate});
    }
  }

  return (
    <FieldRow>
      <DateField name="startDate" label="First day" onPicked={pushEndAlong} />
      <DateField name="endDate" label="Last day" />
    </FieldRow>
  );
}
