export const NO_VALUE = '—';

/** Sets text on a single line, truncated with an ellipsis, so that it can never add a page. */
export function putLine(pdf, content, {size = 10, ...style} = {}) {
  pdf.put(String(content).replace(/\s+/g, ' '), {
    size,
    height: size * 1.5,
    ellipsis: true,
    ...style,
  });
}
