import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { useState } from 'react';
import { createDefectError } from '../../../../domain/geography/boundaryDefect';
import { MAX_BOUNDARY_FILE_BYTES } from '../../../../domain/geography/boundaryFormat';
import {
  listNamedAreas,
  type NamedArea,
} from '../../../../domain/geography/namedAreas';
import { parseGeoJson } from '../../../../domain/geography/parseGeoJson';
import type { Simplification } from '../../../../domain/geography/simplifyGeometries';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../platform/DependenciesContext';

export interface AreaSelection {
  /** Empty for pasted text. */
  fileName: string;
  areas: NamedArea[];
  selectedAreas: NamedArea[];
}

interface BoundaryFileOptions {
  /** A file with more areas opens the sheet, with none selected. */
  maxPreselectedCount: number;
  /** Simplifies the areas and writes them to the form. */
  applyAreas(areas: NamedArea[]): Promise<Simplification>;
}

export interface BoundaryFile {
  /** What the form holds. A file that fails leaves it unchanged. */
  applied: (AreaSelection & { simplification: Simplification }) | null;
  /** The selection in the open sheet. */
  draft: AreaSelection | null;
  isPending: boolean;
  errorText: string | null;
  pickFile(): void;
  readPastedText(text: string): void;
  setDraft(selection: AreaSelection | null): void;
  applySelection(selection: AreaSelection): void;
}

export function useBoundaryFile({
  maxPreselectedCount,
  applyAreas,
}: BoundaryFileOptions): BoundaryFile {
  const { documentPicker } = useDependencies();
  const [applied, setApplied] = useState<BoundaryFile['applied']>(null);
  const [draft, setDraft] = useState<AreaSelection | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const { execute, isPending } = useAsyncAction(
    (runStep: () => Promise<void>) => {
      setErrorText(null);
      return runStep();
    },
    setErrorText,
  );

  async function applySelection(selection: AreaSelection): Promise<void> {
    setDraft(null);
    const simplification = await applyAreas(selection.selectedAreas);
    setApplied({ ...selection, simplification });
  }

  async function readText(text: string, fileName: string): Promise<void> {
    const areas = listNamedAreas(parseGeoJson(text, fileName));
    if (areas.length > maxPreselectedCount) {
      setDraft({ fileName, areas, selectedAreas: [] });
    } else {
      await applySelection({ fileName, areas, selectedAreas: areas });
    }
  }

  async function pickFile(): Promise<void> {
    const file = await documentPicker.pickFile(MAX_BOUNDARY_FILE_BYTES);
    if (!file) {
      return;
    }
    if (!file.bytes) {
      throw createDefectError('too-large');
    }
    // Decodes UTF-8, or UTF-16 with a byte order mark, as Windows tools save it.
    await readText(legacyHookDecode(file.bytes), file.name);
  }

  return {
    applied,
    draft,
    isPending,
    errorText,
    setDraft,
    pickFile: () => execute(pickFile),
    readPastedText: text => execute(() => readText(text, '')),
    applySelection: selection => execute(() => applySelection(selection)),
  };
}
