import { useCallback, useDeferredValue, useRef, useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { useServices } from "../../hooks/useServices.js";
import { IsSheetOpenContext, SheetContext } from "../../hooks/useSheet.js";
import { dismissToast } from "../../store/toastStore.js";
import { colors } from "../../theme/index.js";
import SheetBoundary from "../errors/SheetBoundary.js";
import DraftScope from "../form/DraftScope.js";
import { SheetSlotContext } from "./Sheet.js";
import SheetModal from "./SheetModal.js";
import SheetToast from "./SheetToast.js";

const listSerialized = (sheets) =>
  sheets.flatMap((sheet) => sheet.serialized ?? []);

/**
 * Shows a stack of sheets in one Modal, because iOS cannot present two sibling
 * Modals. Covered sheets stay mounted and keep their state.
 * `serializeSheet(Component, props)` returns JSON for a sheet that can be reopened.
 */
export default function SheetProvider({ serializeSheet, children }) {
  const { createSheetFocusRef } = useServices();
  const [sheets, setSheets] = useState([]);
  const nextKey = useRef(0);

  const openSheet = useCallback(
    (Component, props) => {
      Keyboard.dismiss();
      dismissToast();
      return new Promise((resolve) => {
        const key = nextKey.current++;
        function onClose(result) {
          setSheets((current) => current.filter((sheet) => sheet.key !== key));
          resolve(result);
        }
        const element = (
          <SheetBoundary onClose={onClose}>
            <Component {...props} onClose={onClose} />
          </SheetBoundary>
        );
        const slot = {
          dismissRef: { current: onClose },
          titleId: `sheet-title-${key}`,
        };
        const focusRef = createSheetFocusRef?.();
        const serialized = serializeSheet(Component, props);
        const sheet = { key, element, slot, focusRef, serialized };
        setSheets((current) => {
          const scopeProps = {
            name: serialized?.name ?? Component.name,
            params: props,
            sheets: serialized && listSerialized([...current, sheet]),
          };
          return [...current, { ...sheet, scopeProps }];
        });
      });
    },
    [createSheetFocusRef, serializeSheet],
  );

  const topSheet = sheets.at(-1);
  // iOS drops a Modal that is presented while another is being dismissed, so it
  // stays mounted for a sheet that opens as the previous one closes.
  const hadSheet = useDeferredValue(sheets.length > 0);
  const showsModal = sheets.length > 0 || (Platform.OS === "ios" && hadSheet);
  return (
    <SheetContext value={openSheet}>
      <IsSheetOpenContext value={sheets.length > 0}>
        {children}
      </IsSheetOpenContext>
      {showsModal && (
        <SheetModal topSlot={topSheet?.slot}>
          {sheets.map(({ key, element, slot, focusRef, scopeProps }) => (
            <View
              key={key}
              ref={focusRef}
              style={[styles.scrim, key !== topSheet.key && styles.covered]}
            >
              <SheetSlotContext value={slot}>
                <DraftScope {...scopeProps}>{element}</DraftScope>
              </SheetSlotContext>
            </View>
          ))}
          <SheetToast />
        </SheetModal>
      )}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  covered: { display: "none" },
});
