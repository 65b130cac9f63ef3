/** `params` and `query` go into the URL as they are. An array in `query` repeats its key. */
export function sendOperation(
  api,
  { method, path },
  { params, query = {}, headers = {}, body, file },
) {
  const pathname = path.replace(/\{(\w+)\}/g, (_match, name) => params[name]);
  const queryPairs = Object.entries(query).flatMap(([key, values]) =>
    [values].flat().map((value) => `${key}=${value}`),
  );

  const request = api[method](`${pathname}?${queryPairs.join('&')}`).set(headers);
  if (!file) return request.send(body);
  return request.field(body).attach('file', file, 'photo.jpg');
}
