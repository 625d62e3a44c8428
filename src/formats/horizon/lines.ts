import { parseDecimal } from "../numbers";
import { HorizonFileError } from "./validation";

export interface Line {
  /** The start of an error message about this line, such as "Line 3". */
  location: string;
  /** The text before any comment, without quotes, degree signs or trailing delimiters. */
  content: string;
  comment: string;
}

const MAX_LINE_LENGTH = 1000;
const MAX_QUOTED_LENGTH = 24;

const COMMENT_MARKER = /#|\/\/|^; ?(?=[a-z][^;]*$)/i;
const QUOTED_DECIMAL_COMMA = /"([^",]*\d),(\d+)"/g;
const THROUGH_LAST_CELL = /^.*[^\s,;]/;
const EXPONENT_NOTATION = /^[+-]?\d+(?:[.,]\d+)?e[+-]?\d+$/i;

function cleanContent(content: string): string {
  const unquotedText = content
    .replace(/[°º]/g, "")
    .replace(QUOTED_DECIMAL_COMMA, "$1.$2")
    .replace(/"/g, "");
  return THROUGH_LAST_CELL.exec(unquotedText)?.[0].trim() ?? "";
}

/** Splits `text` into its non-blank lines. */
export function splitLines(text: string): Line[] {
  return text.split(/\r\n?|\n/).flatMap((lineText, index) => {
    if (lineText.trim() === "") return [];
    const location = `Line ${index + 1}`;
    const [content, ...commentParts] = lineText.split(COMMENT_MARKER);
    const comment = commentParts.join("").slice(0, MAX_LINE_LENGTH);
    if (content.length > MAX_LINE_LENGTH) {
      throw new HorizonFileError(`${location}: this is too long. Put each point on its own line.`);
    }
    return { location, content: cleanContent(content), comment };
  });
}

export function parseCell(cell = ""): number | null {
  return EXPONENT_NOTATION.test(cell.trim()) ? Number(cell.replace(",", ".")) : parseDecimal(cell);
}

/** Parses a cell of `line`, or throws an error that names the line, the quantity and the text. */
export function parseRequiredCell(line: Line, quantity: "azimuth" | "altitude", cell = ""): number {
  const value = parseCell(cell);
  if (value !== null) return value;

  const quotedText = cell.trim().slice(0, MAX_QUOTED_LENGTH);
  const cause = quotedText === "" ? " is missing" : `, “${quotedText}”, is not a number`;
  throw new HorizonFileError(`${line.location}: the ${quantity}${cause}.`);
}
