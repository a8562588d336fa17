import { useDeferredValue } from "react";

/** Mounts `children` after the screen's first render, so that its top shows sooner. */
export default function DeferredContent({ children }) {
  return useDeferredValue(true, false) && children;
}
