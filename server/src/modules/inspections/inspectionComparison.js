import { deburr } from 'es-toolkit';

const CONDITIONS_BEST_FIRST = ['new', 'good', 'worn', 'damaged'];

/** "Salle d’eau" and " salle D'EAU" give the same result. */
function normalizeName(name) {
  return deburr(name)
    .toLowerCase()
    .replace(/[\s'’-]/g, '');
}

const getRoomName = (room) => normalizeName(room.room);
const getKeyLabel = (key) => normalizeName(key.label);
const getMeterType = (reading) => reading.type;
const getMeterIdentity = (reading) =>
  `${reading.type}:${normalizeName(reading.serialNumber ?? '')}`;

/**
 * Returns `{ moveIn, moveOut }` pairs in move-out order, then the items of the move-in only. Each
 * of `identityGetters` pairs the items that the previous ones left. Duplicates pair in order.
 */
function pairItems(moveInItems, moveOutItems, identityGetters) {
  const unpairedItems = [...moveInItems];
  const pairs = moveOutItems.map((moveOut) => ({ moveIn: null, moveOut }));

  for (const getIdentity of identityGetters) {
    for (const pair of pairs.filter(({ moveIn }) => !moveIn)) {
      const identity = getIdentity(pair.moveOut);
      const index = unpairedItems.findIndex((item) => getIdentity(item) === identity);
      if (index >= 0) pair.moveIn = unpairedItems.splice(index, 1)[0];
    }
  }
  return [...pairs, ...unpairedItems.map((moveIn) => ({ moveIn, moveOut: null }))];
}

function getRoomChange({ moveIn, moveOut }) {
  if (!moveIn) return 'only_move_out';
  if (!moveOut) return 'only_move_in';

  const moveInRank = CONDITIONS_BEST_FIRST.indexOf(moveIn.condition);
  const moveOutRank = CONDITIONS_BEST_FIRST.indexOf(moveOut.condition);
  if (moveOutRank === moveInRank) return 'same';
  return moveOutRank > moveInRank ? 'worse' : 'better';
}

export function compareInspections(moveIn, moveOut) {
  const roomPairs = pairItems(moveIn.rooms, moveOut.rooms, [getRoomName]);
  return {
    moveInId: moveIn.id,
    moveInDate: moveIn.date,
    rooms: roomPairs.map((pair) => ({ ...pair, change: getRoomChange(pair) })),
    meterReadings: pairItems(moveIn.meterReadings, moveOut.meterReadings, [
      getMeterIdentity,
      getMeterType,
    ]),
    keys: pairItems(moveIn.keys, moveOut.keys, [getKeyLabel]),
    addenda: moveIn.addenda,
  };
}
