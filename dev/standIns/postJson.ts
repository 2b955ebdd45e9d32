export async function postJson<Result>(
  url: string,
  body: unknown,
  signal?: AbortSignal,
): Promise<Result> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
    signal,
  });
  if (!response.ok) throw new Error(`POST ${url} returned ${response.status}.`);
  return (await response.json()) as Result;
}
