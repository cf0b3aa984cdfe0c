export const location = {
  map: 'Map. Drag the pin or tap to move it',
  thumbnail: 'Location on the map',
  dragHint: 'Drag the pin or tap the map to set the exact spot',
  useMyPosition: 'Use my location',
  locating: 'Finding your location',
  denied: 'Location access is off, so place the pin yourself.',
  unavailable: "Couldn't find your location. Place the pin yourself.",
};
