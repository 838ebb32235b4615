import Notice from '../common/Notice.js';
import {useOnScreen} from './bindable.js';

/** Where a form shows a failure that belongs to none of its fields. */
export default function FormError({form}) {
  useOnScreen(form, 'root');
  return (
    form.failure && (
      <Notice role="alert" tone="bad" message={form.failure.message} />
    )
  );
}
