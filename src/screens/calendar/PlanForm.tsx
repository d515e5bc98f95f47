import {useNavigation} from '@react-navigation/native';
import type {FormikValues} from 'formik';
import type {ReactNode} from 'react';
import type {ZodType} from 'zod';
import {CloseScreen} from '../../components/CloseScreen';
import {DeleteButton} from '../../components/DeleteButton';
import {Form} from '../../components/form/Form';
import {FormPage} from '../../components/form/FormPage';
import {SubmitButton} from '../../components/form/SubmitButton';
import {useApp, useHousehold} from '../../context/AppContext';
import type {PlanFields} from '../../domain/plans';
import {addPlan, deletePlan, editPlan} from '../../store/planActions';

type Props<Typed> = {
  /** Missing for a new plan. */
  id?: string;
  /** "sale" */
  noun: string;
  schema: ZodType<PlanFields, Typed>;
  initialValues: NoInfer<Typed>;
  children: ReactNode;
};

/** Saves and deletes a sale, a stock-up or days away. Its children are the fields. */
export function PlanForm<Typed extends FormikValues>({
  id,
  noun,
  schema,
  initialValues,
  children,
}: Props<Typed>): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const isDeleted = useHousehold(
    ({deletedIds}) => id !== undefined && deletedIds.has(id),
  );

  function save(plan: PlanFields): void {
    if (id) {
      editPlan(app, id, plan);
    } else {
      addPlan(app, plan);
    }
    navigation.goBack();
  }

  if (isDeleted) {
    return <CloseScreen />;
  }
  return (
    <FormPage>
      <Form schema={schema} initialValues={initialValues} onSubmit={save}>
        {children}
        <SubmitButton />
      </Form>
      {id !== undefined && (
        <DeleteButton
          noun={noun}
          consequence="This can’t be undone."
          onDelete={() => deletePlan(app, id)}
        />
      )}
    </FormPage>
  );
}
