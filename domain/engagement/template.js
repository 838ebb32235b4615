export const TEMPLATE_VARIABLES = ['firstName', 'days', 'workout', 'proName'];

// With this many, the longest template still fits in one message.
const MOST_VARIABLES = 10;
const VARIABLE = /\{([^{}]*)\}/g;
const CHOICES = TEMPLATE_VARIABLES.map((name) => `{${name}}`).join(', ');

const variableTypedAs = (typed) =>
  TEMPLATE_VARIABLES.find(
    (name) => name.toLowerCase() === typed.replace(/\s/g, '').toLowerCase(),
  );

/** Turns "{First name}" into "{firstName}". */
export const tidyTemplate = (template) =>
  template.replace(
    VARIABLE,
    (whole, typed) => `{${variableTypedAs(typed) ?? typed}}`,
  );

/** Why a tidied template can't be used, or null if it can. */
export function templateProblem(template) {
  const names = [...template.matchAll(VARIABLE)].map(([, name]) => name);
  const unknown = names.find((name) => !TEMPLATE_VARIABLES.includes(name));
  if (unknown !== undefined)
    return `{${unknown}} can’t be filled in. Use ${CHOICES}.`;
  if (/[{}]/.test(template.replace(VARIABLE, ''))) {
    return `There is a stray { or }. Use one of each, as in ${CHOICES}.`;
  }
  return names.length > MOST_VARIABLES
    ? `Use at most ${MOST_VARIABLES} names in braces.`
    : null;
}

/** One pass, so a value that looks like a variable stays as it is. */
export const fillTemplate = (template, values) =>
  template.replace(VARIABLE, (whole, name) =>
    TEMPLATE_VARIABLES.includes(name) ? values[name] : whole,
  );
