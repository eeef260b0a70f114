/** A BRouter reply whose route follows the points. */
export function replyAlong(points) {
  const geometry = { type: 'LineString', coordinates: points.map(({ lon, lat }) => [lon, lat]) };
  return { body: JSON.stringify({ features: [{ properties: {}, geometry }] }) };
}

/** The points that a request to BRouter asks for. */
export const pointsAsked = (url) =>
  url.searchParams
    .get('lonlats')
    .split('|')
    .map((pair) => ({ lat: Number(pair.split(',')[1]), lon: Number(pair.split(',')[0]) }));
