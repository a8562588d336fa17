/** `form` with a `submit` that first awaits `confirmValues(values)`, a boolean. */
export function withSubmitCheck(form, confirmValues) {
  async function submit() {
    if (await confirmValues(form.getValues())) await form.submit();
  }
  return { ...form, submit };
}

/** The props of a confirmation about a weight that may be mistyped. */
export const buildWeightPrompt = (message) => ({
  icon: "scale-outline",
  title: "Is that right?",
  message,
  confirmLabel: "Yes, save it",
  cancelLabel: "Check the weight",
  isDestructive: false,
});
