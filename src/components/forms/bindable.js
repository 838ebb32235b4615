import {useEffect} from 'react';
import {useController} from 'react-hook-form';

/** Tells a form that the problems of `name` have a place on screen. */
export function useOnScreen({onScreen}, name) {
  useEffect(() => {
    onScreen.add(name);
    return () => {
      onScreen.delete(name);
    };
  }, [onScreen, name]);
}

/**
 * An input takes `value`, `onChange` and `error`. This lets it take `form` and
 * `name` in their place; `onChange` is then told of changes too.
 */
export function bindable(Input) {
  function Bound({form, name, onChange, ...props}) {
    const {field, fieldState} = useController({control: form.control, name});
    useOnScreen(form, name);
    return (
      <Input
        ref={field.ref}
        value={field.value}
        error={fieldState.error?.message}
        onChange={(value) => {
          field.onChange(value);
          onChange?.(value);
        }}
        {...props}
      />
    );
  }

  return function Bindable(props) {
    return props.form ? <Bound {...props} /> : <Input {...props} />;
  };
}
