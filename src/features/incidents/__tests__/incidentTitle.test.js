import { getIncidentTitle } from '../incidentTitle';

it.each([
  ['Leak under the sink. It drips.', 'Leak under the sink'],
  ['Hello! The boiler is off. Thanks', 'Hello! The boiler is off'],
  ['The boiler shows 0.5 bar', 'The boiler shows 0.5 bar'],
  ['Bonjour,\n\nle volet est bloqué ! Merci', 'Bonjour, le volet est bloqué'],
])('titles %j as %j', (text, expectedTitle) => {
  expect(getIncidentTitle(text)).toBe(expectedTitle);
});
