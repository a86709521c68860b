import { useController } from 'react-hook-form';

/**
 * Binds a field `component` that takes `value`, `onChange` and `error` to react-hook-form. The
 * messages in `rules` are shown as they are, so they must be translated.
 */
export function FormField({ component: Component, control, name, rules, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { name: _name, ...binding } = field;
  return <Component {...binding} error={fieldState.error?.message} {...fieldProps} />;
}
