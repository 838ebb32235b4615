import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {useForm as useHookForm} from 'react-hook-form';
import {isTemporary} from '../services/http.js';
import {useToast} from './useOverlays.js';

/** react-hook-form's nested errors as `[dotted path, sentence]` pairs. */
const listProblems = (errors, path = []) =>
  typeof errors?.message === 'string'
    ? [[path.join('.'), errors.message]]
    : Object.entries(errors ?? {}).flatMap(([name, inner]) =>
        listProblems(inner, [...path, name]),
      );

/**
 * react-hook-form's form, checked by a zod schema, plus `submit`, `isDirty`,
 * `failure` and, after a failure worth repeating, `retry`.
 *
 * `onSubmit` gets the parsed values and throws to fail. A problem stands by its
 * field if that is on screen; any other goes to <FormError>, or else a toast.
 */
export function useForm({schema, onSubmit, ...options}) {
  const form = useHookForm({resolver: zodResolver(schema), ...options});
  const toast = useToast();
  const [failure, setFailure] = useState(null);
  // Fields and <FormError> add themselves while they are mounted.
  const [onScreen] = useState(() => new Set());
  const running = useRef(null);

  function fail(error) {
    setFailure(error);
    if (!onScreen.has('root')) toast.error(error);
  }

  function showUnplaced(problems) {
    const unplaced = problems.find(
      ([name]) => name === 'root' || !onScreen.has(name),
    );
    if (unplaced) fail({message: unplaced[1]});
  }

  async function send(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const problems = Object.entries(error.fields ?? {});
      if (problems.length === 0) fail(error);
      problems
        .filter(([name]) => onScreen.has(name))
        .forEach(([name, message], index) =>
          form.setError(name, {message}, {shouldFocus: index === 0}),
        );
      showUnplaced(problems);
    }
  }

  function submit() {
    setFailure(null);
    running.current ??= form
      .handleSubmit(send, (errors) => showUnplaced(listProblems(errors)))()
      .finally(() => {
        running.current = null;
      });
    return running.current;
  }

  return {
    ...form,
    onScreen,
    submit,
    failure,
    retry:
      failure && isTemporary(failure) && failure.status !== 429
        ? submit
        : undefined,
    isDirty: form.formState.isDirty,
    isSubmitting: form.formState.isSubmitting,
  };
}
