@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('../../src/assets/fonts/IBMPlexSansArabic-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-SemiBold';
  src: url('../../src/assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-Bold';
  src: url('../../src/assets/fonts/IBMPlexSansArabic-Bold.ttf');
}

@font-face {
  font-family: 'Ionicons';
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

* {
  scrollbar-width: none;
}

body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

/* Phones draw no focus ring around text inputs. */
input,
textarea {
  outline: none;
}

.sample-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  border: 0;
  border-radius: 16px 16px 0 0;
}

.sample-sheet[open] {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}

.sample-sheet button {
  min-height: 44px;
  padding: 4px;
  border: 0;
  border-radius: 8px;
}

.sample-sheet button:last-child {
  grid-column: 1 / -1;
}

.sample-sheet img {
  width: 100%;
  border-radius: 6px;
}
