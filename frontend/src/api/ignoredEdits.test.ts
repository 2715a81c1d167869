import { createId } from './createId';
import { ApiError } from './errors';
import { detectIgnoredEdits } from './ignoredEdits';

const CREATED = { status: 201, body: '{}' };
const REPLAYED = { ...CREATED, isReplayed: true };
const REFUSED = { status: 422, body: '{}' };

function createRequest(id: string, body: string) {
  return new Request('http://localhost/posts', {
    method: 'POST',
    body: JSON.stringify({ id, body }),
  });
}

/** Returns the `id` of a create request that got no answer. */
async function sendUnansweredRequest(body: string) {
  const id = createId();
  const timeout = new ApiError('timeout');
  const result = detectIgnoredEdits(createRequest(id, body), () => Promise.reject(timeout));
  await expect(result).rejects.toBe(timeout);
  return id;
}

test('rejects an edited retry when the first request was saved', async () => {
  const id = await sendUnansweredRequest('Noon');

  const result = detectIgnoredEdits(createRequest(id, '1 PM'), async () => REPLAYED);

  await expect(result).rejects.toMatchObject({ code: 'already_saved' });
});

test('accepts an unchanged retry when the first request was saved', async () => {
  const id = await sendUnansweredRequest('Noon');

  const result = detectIgnoredEdits(createRequest(id, 'Noon'), async () => REPLAYED);

  await expect(result).resolves.toBe(REPLAYED);
});

test('accepts an edited retry when the first request was lost', async () => {
  const id = await sendUnansweredRequest('Noon');

  const result = detectIgnoredEdits(createRequest(id, '1 PM'), async () => CREATED);

  await expect(result).resolves.toBe(CREATED);
});

test('still rejects an edited retry after a refusal in between', async () => {
  const id = await sendUnansweredRequest('Noon');
  await detectIgnoredEdits(createRequest(id, ''), async () => REFUSED);

  const result = detectIgnoredEdits(createRequest(id, '1 PM'), async () => REPLAYED);

  await expect(result).rejects.toMatchObject({ code: 'already_saved' });
});

test('does not count a refused request as an earlier version', async () => {
  const id = await sendUnansweredRequest('Noon');
  await detectIgnoredEdits(createRequest(id, ''), async () => REFUSED);

  const result = detectIgnoredEdits(createRequest(id, 'Noon'), async () => REPLAYED);

  await expect(result).resolves.toBe(REPLAYED);
});
