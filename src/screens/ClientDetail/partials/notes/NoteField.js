import {FormError, TextField} from '../../../../components/index.js';

/** The `text` field of a note's form. It is read-only while saving, so no input is lost. */
export default function NoteField({form, ...props}) {
  return (
    <>
      <TextField
        hideLabel
        form={form}
        name="text"
        lines={5}
        readOnly={form.isSubmitting}
        {...props}
      />
      <FormError form={form} />
    </>
  );
}
