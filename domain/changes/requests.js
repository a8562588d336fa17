const PATH_PARAMETER = /:(\w+)/;

/** Builds the HTTP request of a command; path parameters leave the body. */
export function buildRequest(command, fields) {
  const body = { ...fields };
  const path = command.path.replace(PATH_PARAMETER, (_, parameter) => {
    delete body[parameter];
    return fields[parameter];
  });
  return { method: command.method, path, body };
}

/** The id of the record that a change is about: its path parameter, or `id`. */
export function getSubjectId(command, input) {
  return input[command.path.match(PATH_PARAMETER)?.[1] ?? "id"];
}
