function mockComponent(modulePath) {
  const Component = jest.requireActual(modulePath).default;
  const MockComponent = jest.fn(Component);
  // React Navigation warns about a component whose name is in lower case.
  Object.defineProperty(MockComponent, "name", { value: Component.name });
  return { __esModule: true, default: MockComponent };
}

// These render as usual, except inside withRenderError.
jest.mock("../../../components/FormatProvider.js", () =>
  mockComponent("../../../components/FormatProvider.js"),
);
jest.mock("../../../screens/inventory/AdjustSheet.js", () =>
  mockComponent("../../../screens/inventory/AdjustSheet.js"),
);
jest.mock("../../../screens/inventory/InventoryScreen.js", () =>
  mockComponent("../../../screens/inventory/InventoryScreen.js"),
);
jest.mock("../../../screens/more/MoreScreen.js", () =>
  mockComponent("../../../screens/more/MoreScreen.js"),
);

export const RENDER_ERROR = new Error("Render failed");

/** Makes `Component` throw for the duration of `action`. */
export async function withRenderError(Component, action) {
  const implementation = Component.getMockImplementation();
  Component.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await action().finally(() => Component.mockImplementation(implementation));
  // React logs each error that a boundary catches.
  console.error.mockClear();
}
