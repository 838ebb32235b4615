import moment from 'moment-timezone';

/** A 'YYYY-MM-DD' `date` in English, for emails, PDFs and messages. `pattern` is a moment format. */
export const formatDate = (date, pattern = 'D MMMM YYYY') =>
  moment.utc(date).format(pattern);
