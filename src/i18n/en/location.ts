export const location = {
  map: 'Map. Drag the pin or tap to move it',
  pin: 'Chosen location',
  thumbnail: 'Location on the map',
  dragHint: 'Drag the pin or tap the map',
  useMyPosition: 'Use my location',
  locating: 'Finding your location',
  approximate:
    'Your phone gave only an approximate location. Check the pin, and move it to the exact spot.',
  denied: 'Location access is off, so place the pin yourself.',
  unavailable: "Couldn't find your location. Place the pin yourself.",
};
