interface ManifestBooking {
  id: string;
  commodity: string;
  reference: string;
}

/** Returns the commodity, with the reference if another booking in `manifest` has the same one. */
export function getManifestName(
  { id, commodity, reference }: ManifestBooking,
  manifest: readonly ManifestBooking[],
): string {
  const isAmbiguous = manifest.some((other) => other.id !== id && other.commodity === commodity);
  return isAmbiguous ? `${commodity} · ${reference}` : commodity;
}
