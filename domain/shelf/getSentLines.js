/** The lines of `order`, or what was packed if that differs. */
export const getSentLines = ({ lines, sentLines }) =>
  sentLines.length > 0 ? sentLines : lines;
