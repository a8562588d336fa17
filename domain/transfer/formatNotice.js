import { formatCount } from "../values/formatCount.js";

/** A notice of an import's report. One without a `rowCount` is about the whole file. */
export const formatNotice = ({ message, rowCount }) =>
  rowCount ? `${formatCount(rowCount, "row")}: ${message}` : message;
