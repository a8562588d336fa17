import { act, render, screen } from "@testing-library/react-native";
import Touchable from "../../../components/Touchable.js";
import { DOUBLE_TAP_WINDOW_MS } from "../../../store/tapStore.js";
import { fireAndSettle } from "../support/actions.js";

/** Renders the buttons "First" and "Second", and returns the labels pressed so far. */
function renderButtons(buttonProps) {
  const pressedLabels = [];
  render(
    <>
      {["First", "Second"].map((label) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => pressedLabels.push(label)}
          {...buttonProps}
        />
      ))}
    </>,
  );
  return pressedLabels;
}

const tapButton = (name, pageX) =>
  fireAndSettle(screen.getByRole("button", { name }), "press", {
    nativeEvent: { pageX, pageY: 700 },
  });

test("a second tap does not reach the button that took the first one's position", async () => {
  const pressedLabels = renderButtons();
  await tapButton("First", 200);
  await tapButton("Second", 208);
  expect(pressedLabels).toEqual(["First"]);
});

test("a quick tap on the adjacent button counts", async () => {
  const pressedLabels = renderButtons();
  await tapButton("First", 200);
  await tapButton("Second", 244);
  expect(pressedLabels).toEqual(["First", "Second"]);
});

test("a tap at the same position counts after the double-tap window", async () => {
  const pressedLabels = renderButtons();
  await tapButton("First", 200);
  act(() => jest.advanceTimersByTime(DOUBLE_TAP_WINDOW_MS));
  await tapButton("First", 200);
  expect(pressedLabels).toEqual(["First", "First"]);
});

test("every tap on a repeatable button counts", async () => {
  const pressedLabels = renderButtons({ isRepeatable: true });
  await tapButton("First", 200);
  await tapButton("First", 200);
  expect(pressedLabels).toEqual(["First", "First"]);
});
