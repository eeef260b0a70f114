import { lineOf } from '@core/geometry';
import { connect, type Junction, type Link, placeKey, type Trail } from '@core/graph';
import { type Job, STEPS_PER_YIELD } from '@core/job';
import type { Route } from '@core/model';

/** A router's reply as links of the net. Link k starts at the route's point `starts[k]`. */
export interface Reply {
  route: Route;
  trail: Trail;
  starts: number[];
}

/** The roads of several replies, joined where they meet. A link is open in the directions that were routed. */
export interface RoadNet {
  replies: Reply[];
  links: Link[];
}

export const isOpen = ({ flow }: Link): boolean => flow !== 'against';

/** Collects replies, and tells at any time which net they form. */
export class RoadCollection {
  private readonly routes: { route: Route; places: string[] }[] = [];
  /** The two neighbours of each place, or null where roads meet, part or end. */
  private readonly neighbours = new Map<string, string | null>();

  *add(route: Route): Job<void> {
    const places: string[] = [];
    for (const point of route.points) if (places.push(placeKey(point)) % STEPS_PER_YIELD === 0) yield;
    for (let index = 0; index < places.length; index++) {
      const [before, after] = [places[index - 1], places[index + 1]];
      const pair = before && after && before !== after ? [before, after].sort().join() : null;
      const known = this.neighbours.get(places[index]);
      this.neighbours.set(places[index], known === undefined || known === pair ? pair : null);
      if (index % STEPS_PER_YIELD === 0) yield;
    }
    this.routes.push({ route, places });
  }

  *net(): Job<RoadNet> {
    const junctions = new Map<string, Junction>();
    const links = new Map<string, Link>();
    const replies: Reply[] = [];
    for (const { route, places } of this.routes) {
      const { points, alongM } = lineOf(route);
      const junctionAt = (index: number): Junction => {
        const junction = junctions.get(places[index]) ?? { at: points[index], exits: [] };
        junctions.set(places[index], junction);
        return junction;
      };
      const reply: Reply = { route, trail: [], starts: [0] };
      for (let start = 0, end = 1; end < places.length; end++) {
        if (this.neighbours.get(places[end]) !== null) continue;
        const key = `${places[start]} ${places[start + 1]}`;
        let link = links.get(key);
        if (!link) {
          const lengthM = alongM[end] - alongM[start];
          link = connect(junctionAt(start), junctionAt(end), points.slice(start, end + 1), lengthM, true);
          links.set(key, link).set(`${places[end]} ${places[end - 1]}`, link.twin);
        } else if (!isOpen(link)) link.flow = link.twin.flow = 'both';
        reply.trail.push(link);
        reply.starts.push((start = end));
        yield;
      }
      replies.push(reply);
    }
    return { replies, links: [...links.values()].filter(isOpen) };
  }
}
