import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

export const findButton = (name) => screen.findByRole("button", { name });

export const findHeading = (name) => screen.findByRole("heading", { name });

export const queryButton = (name) => screen.queryByRole("button", { name });

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeVisible();
}

export async function expectFieldText(label, text) {
  expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);
}

export const expectNoText = (text) =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull());

/** Waits until the buttons named `name` match `expectedTexts`, in order. */
export function expectRows(name, expectedTexts) {
  return waitFor(() => {
    const rows = screen.queryAllByRole("button", { name });
    expect(rows).toHaveLength(expectedTexts.length);
    for (const [index, row] of rows.entries()) {
      expect(row).toHaveTextContent(expectedTexts[index]);
    }
  });
}

export async function fireAndSettle(element, eventName, value) {
  await act(async () => {
    fireEvent(element, eventName, value);
  });
}

/** Presses the last match, which is the topmost when a sheet is open. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole("button", {
    name,
    disabled: false,
  });
  await fireAndSettle(buttons.at(-1), "press");
}

export async function openTab(name) {
  await fireAndSettle(await screen.findByRole("tab", { name }), "press");
}

export async function pressRadio(name) {
  await fireAndSettle(await screen.findByRole("radio", { name }), "press");
}

export async function pressCheckbox(name) {
  await fireAndSettle(await screen.findByRole("checkbox", { name }), "press");
}

/** Emits the event of the platform's native picker. */
export async function selectOption(label, optionLabel) {
  const picker = await screen.findByLabelText(label);
  const { items } = picker.props;
  const index = items.findIndex((item) => item.label === optionLabel);
  const [eventName, nativeEvent] = Platform.select({
    ios: ["change", { newIndex: index, newValue: items[index].value }],
    android: ["select", { position: index }],
  });
  await fireAndSettle(picker, eventName, { nativeEvent });
}

export async function fillField(label, text) {
  await fireAndSettle(await screen.findByLabelText(label), "changeText", text);
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
}

/** Drags the swipeable row at `index` by `distance` points; positive is to the right. */
export async function swipeRow(distance, index = 0) {
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector)[index].props;
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: distance },
      { state: State.END, translationX: distance },
    ]),
  );
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}
