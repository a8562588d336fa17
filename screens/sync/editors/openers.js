// An opener is `({change, navigation, openSheet}) => void`.

/** `idParam` is the route param for the id of a record that already exists. */
export function createScreenOpener(routeName, idParam) {
  return ({ change, navigation }) =>
    navigation.navigate(routeName, {
      changeId: change.clientId,
      ...(idParam && { [idParam]: change.payload.id }),
    });
}

/** `idProp` gets the payload's field of that name, or else its `id`. */
export function createSheetOpener(Sheet, idProp) {
  return ({ change, openSheet }) =>
    openSheet(Sheet, {
      commandName: change.command,
      failedChange: change,
      ...(idProp && { [idProp]: change.payload[idProp] ?? change.payload.id }),
    });
}
