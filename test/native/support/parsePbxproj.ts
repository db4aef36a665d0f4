type PbxValue = string | PbxValue[] | { [key: string]: PbxValue };

const TOKEN_PATTERN = /\/\*[^]*?\*\/|\/\/.*|"(?:[^"\\]|\\.)*"|[\w$./]+|\S/g;

/** Parses the OpenStep property list of an Xcode project. Throws on a syntax error or duplicate key. */
export function parsePbxproj(source: string) {
  const tokens = (source.match(TOKEN_PATTERN) ?? []).filter(token => !/^\/[*/]/.test(token));
  let index = 0;

  function consumeToken(expectedPattern: RegExp) {
    const token = tokens[index++] ?? '';
    if (!expectedPattern.test(token)) {
      throw new Error(`Expected ${expectedPattern} after "${tokens[index - 2]}", found "${token}"`);
    }
    return token;
  }

  function parseString() {
    return consumeToken(/^["\w$./]/).replace(/^"|"$/g, '');
  }

  function parseArray() {
    const items = [];
    consumeToken(/^\($/);
    while (tokens[index] !== ')') {
      items.push(parseValue());
      consumeToken(/^,$/);
    }
    consumeToken(/^\)$/);
    return items;
  }

  function parseDictionary() {
    const dictionary: Record<string, PbxValue> = {};
    consumeToken(/^\{$/);
    while (tokens[index] !== '}') {
      const key = parseString();
      if (key in dictionary) {
        throw new Error(`Duplicate key=${key}`);
      }
      consumeToken(/^=$/);
      dictionary[key] = parseValue();
      consumeToken(/^;$/);
    }
    consumeToken(/^\}$/);
    return dictionary;
  }

  function parseValue(): PbxValue {
    if (tokens[index] === '{') {
      return parseDictionary();
    }
    return tokens[index] === '(' ? parseArray() : parseString();
  }

  const project = parseDictionary();
  consumeToken(/^$/);
  return project;
}
