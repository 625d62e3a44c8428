import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface TextFile {
  fileName: string;
  text: string;
  mimeType: string;
  /** iOS Uniform Type Identifier. */
  uti: string;
}

export interface PickedFile {
  fileName: string;
  /** Known before the file is read, so that an oversized file can be refused at once. */
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Moves text files between the app and the rest of the phone. */
export interface FileExchange {
  /** Writes `file` and opens the system share sheet. Rejects if either step fails. */
  shareFile(file: TextFile): Promise<void>;
  /** Opens the system file picker. Resolves to `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export function createDeviceFileExchange(): FileExchange {
  return {
    async shareFile({ fileName, text, mimeType, uti }) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: fileName });
    },
    async pickFile() {
      // No type filter: horizon files have extensions without a registered MIME type.
      const { assets } = await getDocumentAsync();
      if (!assets) return null;
      const file = new File(assets[0].uri);
      return {
        fileName: assets[0].name,
        sizeBytes: file.size,
        // `file.text()` rejects the whole file on iOS for one byte that is not UTF-8.
        readText: async () => new TextDecoder().decode(await file.bytes()),
      };
    },
  };
}
