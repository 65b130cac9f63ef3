const SHARD_NAME_LENGTH = 2;

/** Both file stores use this layout, so that a plain copy moves files from one to the other. */
export function getRelativeObjectPath(objectKey) {
  return `${objectKey.slice(0, SHARD_NAME_LENGTH)}/${objectKey}`;
}
