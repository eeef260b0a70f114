export * from '@gorhom/bottom-sheet/mock';

/** The library's own mock leaves out the handle, which holds a sheet's title and its Close button. */
export default function BottomSheet({ handleComponent: Handle, children }) {
  return (
    <>
      <Handle />
      {children}
    </>
  );
}
