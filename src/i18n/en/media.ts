export const media = {
  attachments: 'Attachments',
  camera: 'Camera',
  gallery: 'Gallery',
  video: 'Video',
  voice: 'Voice',
  recordVideo: 'Record a video',
  chooseVideo: 'Choose a video',
  preparingVideo: 'Preparing the video {{percent}}%',
  cancelVideo: 'Cancel',
  keepAppOpen: 'Keep the app open until it finishes.',
  videoFailed:
    "Couldn't prepare this video. Check that your phone has free space, then try again or choose another.",
  captureInterrupted: {
    photo:
      'Your phone closed the app while the camera was open. Your draft is saved, but you need to take the photo again.',
    video:
      'Your phone closed the app while the camera was open. Your draft is saved, but you need to record the video again.',
  },
  attachedVideo: 'Attached video',
  playVideo: 'Play video',
  videoPlayer: 'Video player',
  voiceRecording: 'Voice recording',
  recording: 'Recording {{progress}}',
  stopRecording: 'Stop recording',
  playRecording: 'Play recording',
  pauseRecording: 'Pause recording',
  seekBar: 'Playback position',
  photoNumber: 'Photo {{photoNumber}}',
  photoOf: 'Photo {{photoNumber}} of {{photoCount}}',
  remove: 'Remove: {{name}}',
  waitingToUpload: 'Waiting',
  uploading: 'Uploading {{percent}}%',
  uploaded: 'Uploaded',
  retryUpload: 'Retry upload',
  loadFailed: "Couldn't play this file. Check your connection and try again.",
  cameraDeniedTitle: 'Camera access is off',
  cameraDeniedMessage:
    "To take a photo or video, allow the camera in your phone's settings. You can still choose from the gallery.",
  microphoneDeniedTitle: 'Microphone access is off',
  microphoneDeniedMessage:
    "To record your voice, allow the microphone in your phone's settings.",
  openSettings: 'Open settings',
};
