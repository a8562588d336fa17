const PATH_PARAMETER = /:(\w+)/g;

export const listPathParameters = (url) =>
  [...url.matchAll(PATH_PARAMETER)].map(([, name]) => name);

export const replacePathParameters = (url, getValue) =>
  url.replace(PATH_PARAMETER, (_, name) => getValue(name));
