/** React moves these into the document's head. */
export default function HomeScreenLinks() {
  return (
    <>
      <link rel="manifest" href="/manifest.webmanifest" />
      <link rel="apple-touch-icon" href="/icon-192.png" />
    </>
  );
}
