// An imported asset is a numeric id under Metro and a URL under Vite.
declare module '*.png' {
  const asset: number | string;
  export default asset;
}

declare module '*.mp4' {
  const asset: number | string;
  export default asset;
}

declare module '*.m4a' {
  const asset: number | string;
  export default asset;
}
