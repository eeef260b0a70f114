export const en = {
  cancelled: 'Cancelled.',
  timeout: 'The service did not answer in time.',
  unreachable: 'The service cannot be reached. Check your connection.',
  busy: 'The service is busy.',
  refused: 'The service refused the request (HTTP {{status}}).',
  badReply: 'The service sent an answer that cannot be read.',
  unexpected: 'Something went wrong: {{cause}}',
};

export const de: typeof en = {
  cancelled: 'Abgebrochen.',
  timeout: 'Der Dienst hat nicht rechtzeitig geantwortet.',
  unreachable: 'Der Dienst ist nicht erreichbar. Prüfe deine Verbindung.',
  busy: 'Der Dienst ist ausgelastet.',
  refused: 'Der Dienst hat die Anfrage abgelehnt (HTTP {{status}}).',
  badReply: 'Die Antwort des Dienstes ist nicht lesbar.',
  unexpected: 'Etwas ist schiefgegangen: {{cause}}',
};
