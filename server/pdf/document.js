import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {typeset, UNPRINTABLE} from './fonts.js';

export const COLOURS = {
  primary: '#0077C8',
  dark: '#005A9C',
  light: '#3392D3',
  tint: '#E6F2FB',
  ink: '#1B2733',
  muted: '#566573',
  line: '#DDE3E9',
  canvas: '#F2F5F8',
  good: '#007A33',
  warning: '#9A4A00',
  bad: '#C8201B',
};

/** The part of an A4 page that content may fill, in points. */
export const PAGE = {left: 44, right: 551, width: 507, top: 44, bottom: 778};

const FOOTER_TOP = PAGE.bottom + 14;
const RIGHT_TO_LEFT =
  /^[\p{Script=Arabic}\p{Script=Hebrew}][\p{Script=Arabic}\p{Script=Hebrew}\p{M}\p{P}\s]*$/u;

/**
 * A pdfkit document with Stepwell's heading and footer. Set text with `put`,
 * which picks a font that has its characters, and end with `finish`.
 */
export class Pdf extends PDFDocument {
  constructor({title, subtitle, footer = title}) {
    super({
      size: 'A4',
      margins: {top: PAGE.top, left: PAGE.left, right: PAGE.left, bottom: 63},
      bufferPages: true,
      lang: 'en-GB',
      displayTitle: true,
      info: {Title: title, Creator: 'Stepwell'},
    });
    this.footerText = footer;
    this.#drawMark();
    const width = PAGE.width - 110;
    this.put(title, {y: PAGE.top, size: 24, bold: true, width});
    for (const line of [subtitle].flat()) {
      this.put(line, {size: 15, colour: COLOURS.muted, width});
    }
    this.rule(this.y + 10, COLOURS.primary, 2);
    this.y += 24;
  }

  /** Sets text at `x` and `y`, or below the last text. Takes pdfkit's text options too. */
  put(
    content,
    {x = PAGE.left, y = this.y, colour = COLOURS.ink, ...style} = {},
  ) {
    const {text, options} = this.#prepare(content, {
      width: PAGE.right - x,
      ...style,
    });
    return this.fillColor(colour).text(text, x, y, options);
  }

  /** The height that `put` would use. */
  heightOf(content, {x = PAGE.left, ...style} = {}) {
    const {text, options} = this.#prepare(content, {
      width: PAGE.right - x,
      ...style,
    });
    return this.heightOfString(text, options);
  }

  /** The width of a text on one line. */
  widthOf(content, style = {}) {
    const {text, options} = this.#prepare(content, style);
    return this.widthOfString(text, options);
  }

  /** Starts a new page unless this one has `height` points left, and says whether it did. */
  makeRoom(height) {
    const isFull = this.y + height > PAGE.bottom && this.y > PAGE.top;
    if (isFull) this.addPage();
    return isFull;
  }

  rule(y = this.y, colour = COLOURS.line, width = 1) {
    return this.moveTo(PAGE.left, y)
      .lineTo(PAGE.right, y)
      .lineWidth(width)
      .stroke(colour);
  }

  /** Adds the footers and resolves to the file's bytes. */
  finish() {
    const {count} = this.bufferedPageRange();
    const small = {
      y: FOOTER_TOP,
      size: 10,
      colour: COLOURS.muted,
      height: 14,
      ellipsis: true,
    };
    for (let page = 0; page < count; page++) {
      this.switchToPage(page);
      this.put(this.footerText, {...small, width: PAGE.width - 100});
      this.put(`Page ${page + 1} of ${count}`, {...small, align: 'right'});
      if (this.hasUnprintable) {
        this.put(
          `${UNPRINTABLE} stands for a character that can’t be printed here. The Stepwell app shows the full text.`,
          {...small, y: FOOTER_TOP + 14},
        );
      }
    }
    this.end();
    return buffer(this);
  }

  #prepare(content, {size = 14, bold = false, ...options}) {
    const {font, text, complete} = typeset(
      String(content),
      bold ? 'bold' : 'regular',
    );
    this.hasUnprintable ||= !complete;
    this.registerFont(font.postscriptName, font)
      .font(font.postscriptName)
      .fontSize(size);
    // Given `features`, pdfkit shapes a whole line at once, which keeps such words in order.
    const features = RIGHT_TO_LEFT.test(text) ? [] : undefined;
    return {text, options: {lineGap: size * 0.15, features, ...options}};
  }

  #drawMark() {
    const [left, base] = [PAGE.right - 88, PAGE.top + 22];
    [6, 10, 14].forEach((height, bar) => {
      this.roundedRect(left + bar * 7, base - height, 5.5, height, 1.5).fill(
        bar === 2 ? COLOURS.primary : COLOURS.light,
      );
    });
    this.circle(left + 16.75, base - 17.5, 2.5).fill(COLOURS.primary);
    this.put('Stepwell', {
      x: left + 26,
      y: base - 14.5,
      bold: true,
      colour: COLOURS.primary,
    });
  }
}
