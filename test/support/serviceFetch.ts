/** Answers `fetch` from one stand-in service, without a socket. Gives the spy. */
export function answerFetchWith(service) {
  return jest.spyOn(globalThis, 'fetch').mockImplementation(async (address, { body = '' }) => {
    const url = new URL(address);
    const reply = await service({ origin: url.origin, url, body });
    return new Response(reply.body, { status: reply.status ?? 200 });
  });
}
