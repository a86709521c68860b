import { ListRow, Stepper } from '../../ui';

/** A row whose subtitle, `valueText`, states the value that its minus and plus buttons change. */
export function StepperRow({ icon, title, ...stepperProps }) {
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={stepperProps.valueText}
      trailing={<Stepper label={title} showValue={false} {...stepperProps} />}
    />
  );
}
