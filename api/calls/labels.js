export function createLabelCalls({ fetchFile }) {
  return {
    fetchLabels: (labelRequest) =>
      fetchFile({ method: "POST", url: "/labels", data: labelRequest }),
    fetchBagLabels: (labelRequest) =>
      fetchFile({ method: "POST", url: "/bag-labels", data: labelRequest }),
  };
}
