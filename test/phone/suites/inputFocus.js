import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import Input from "../../../components/form/Input.js";
import { CanOpenKeyboardContext } from "../../../components/form/useInputFocus.js";

test("an autoFocus input waits until its window can open the keyboard", () => {
  const inputRef = createRef();
  const renderInput = (canOpenKeyboard) => (
    <CanOpenKeyboardContext value={canOpenKeyboard}>
      <Input ref={inputRef} label="Amount" value="" autoFocus />
    </CanOpenKeyboardContext>
  );
  render(renderInput(false));
  expect(screen.getByLabelText("Amount")).toHaveProp("autoFocus", false);
  screen.rerender(renderInput(true));
  expect(inputRef.current.focus).toHaveBeenCalledTimes(1);
});

test("a number is selected when it takes the focus, and never by a later layout", () => {
  const inputRef = createRef();
  render(<Input ref={inputRef} label="Weight" value="12" selectTextOnFocus />);
  inputRef.current.setSelection = jest.fn();
  fireEvent(screen.getByLabelText("Weight"), "focus");
  expect(inputRef.current.setSelection.mock.calls).toEqual([[0, 2]]);
  expect(screen.getByLabelText("Weight")).toHaveProp(
    "selectTextOnFocus",
    false,
  );
});
