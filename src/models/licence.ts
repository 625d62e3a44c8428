/** The text of each licence that the credits name. Informal terms have no entry. */
export const LICENCE_URLS: Readonly<Partial<Record<string, string>>> = {
  "Apache Software License": "https://www.apache.org/licenses/",
  "BSD-2-Clause": "https://opensource.org/license/bsd-2-clause",
  "BSD-3-Clause": "https://opensource.org/license/bsd-3-clause",
  "CC BY 3.0": "https://creativecommons.org/licenses/by/3.0/",
  "CC BY 4.0": "https://creativecommons.org/licenses/by/4.0/",
  "CC BY-SA 2.5": "https://creativecommons.org/licenses/by-sa/2.5/",
  "CC BY-SA 3.0": "https://creativecommons.org/licenses/by-sa/3.0/",
  "CC BY-SA 3.0 Germany": "https://creativecommons.org/licenses/by-sa/3.0/de/",
  "CC BY-SA 4.0": "https://creativecommons.org/licenses/by-sa/4.0/",
  "CC0 1.0": "https://creativecommons.org/publicdomain/zero/1.0/",
  "GPL 2.0 or later": "https://www.gnu.org/licenses/old-licenses/gpl-2.0.html",
  MIT: "https://opensource.org/license/mit",
  "ODbL 1.0": "https://opendatacommons.org/licenses/odbl/1-0/",
  "SIL Open Font License 1.1": "https://openfontlicense.org/",
};
