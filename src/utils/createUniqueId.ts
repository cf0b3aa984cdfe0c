import uuid from 'react-native-uuid';

export function createUniqueId(): string {
  return uuid.v4();
}
