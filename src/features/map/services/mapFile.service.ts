// The phone's map keeps its files in a database of its own, which JavaScript cannot read.
export { requestMapFile as readMapFile } from './mapRequest.service';
