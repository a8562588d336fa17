// A group is an object-valued field, such as `billing`, whose properties are edited
// like fields of their own. `groups` maps each one's name to its empty value. A group
// whose properties are all null is stored as null.

/** `fields` with each property of a group under a path, such as "billing.city". */
export function flattenGroups(fields, groups = {}) {
  return Object.fromEntries(
    Object.entries(fields).flatMap(([field, value]) =>
      Object.hasOwn(groups, field)
        ? Object.entries(value ?? groups[field]).map(([property, item]) => [
            `${field}.${property}`,
            item,
          ])
        : [[field, value]],
    ),
  );
}

/** The inverse of `flattenGroups`. A group has only the properties in `flatFields`. */
export function nestGroups(flatFields) {
  const fields = {};
  for (const [path, value] of Object.entries(flatFields)) {
    const [field, property] = path.split(".");
    fields[field] = property ? { ...fields[field], [property]: value } : value;
  }
  return fields;
}

/** `fields` with each of its groups filled up from the record `previous`. */
export function completeGroups(fields, previous, groups = {}) {
  const names = Object.keys(groups).filter((name) => fields[name]);
  if (names.length === 0) return fields;
  const completed = names.map((name) => {
    const group = { ...groups[name], ...previous?.[name], ...fields[name] };
    const isEmpty = Object.values(group).every((value) => value === null);
    return [name, isEmpty ? null : group];
  });
  return { ...fields, ...Object.fromEntries(completed) };
}
