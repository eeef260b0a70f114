const noTrack = (cause: string): string => `This file has no usable track. ${cause}`;

export const en = {
  empty: noTrack('It is empty.'),
  notGpx: noTrack('It is not a GPX file.'),
  damaged: noTrack('Its XML is damaged. Export or download it again.'),
  cutOff: noTrack('It is cut off before its first point. Export or download it again.'),
  invalidPoints: noTrack('None of its points has a valid latitude and longitude.'),
  onlyWaypoints: noTrack('It holds only waypoints.'),
  noPoints: noTrack('It holds no track or route points.'),
  noLength: noTrack('All its points lie in one place.'),
  entities: noTrack('It declares XML entities, which GPX does not use and the app does not read.'),
  tooDeep: noTrack('Its XML is nested more than {{depth}} levels deep.'),
  tooLarge: 'This file is too large. The limit is {{limit}} MB.',
  unreadable: 'The file could not be opened. Save it on this device, then pick it with Import GPX.',
  noTimes: 'This file is not a recording: none of its points has a time.',
};

const keinTrack = (cause: string): string => `Diese Datei enthält keinen nutzbaren Track. ${cause}`;

export const de: typeof en = {
  empty: keinTrack('Sie ist leer.'),
  notGpx: keinTrack('Sie ist keine GPX-Datei.'),
  damaged: keinTrack('Ihr XML ist beschädigt. Exportiere oder lade sie noch einmal.'),
  cutOff: keinTrack('Sie bricht vor dem ersten Punkt ab. Exportiere oder lade sie noch einmal.'),
  invalidPoints: keinTrack('Keiner ihrer Punkte hat gültige Koordinaten.'),
  onlyWaypoints: keinTrack('In ihr stehen nur Wegpunkte.'),
  noPoints: keinTrack('In ihr stehen weder Track- noch Routenpunkte.'),
  noLength: keinTrack('Alle ihre Punkte liegen am selben Ort.'),
  entities: keinTrack('Sie deklariert XML-Entitäten, die GPX nicht braucht und die App nicht liest.'),
  tooDeep: keinTrack('Ihr XML ist mehr als {{depth}} Ebenen tief verschachtelt.'),
  tooLarge: 'Diese Datei ist zu groß. Die Grenze liegt bei {{limit}} MB.',
  unreadable: 'Die Datei ließ sich nicht öffnen. Speichere sie auf diesem Gerät und importiere sie dann.',
  noTimes: 'Diese Datei ist keine Aufzeichnung: Keiner ihrer Punkte hat eine Uhrzeit.',
};
