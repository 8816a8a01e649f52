import type { Atrule, CssNode, Declaration } from 'css-tree';
import generateCss from 'css-tree/generator';
import parseCss from 'css-tree/parser';
import walkCss from 'css-tree/walker';

import type { ContainerFile } from './container';
import { CSS_VARIABLES } from './preparedContent';
import type { ResourceCollector } from './references';

const REM_PER_UNIT: Record<string, number> = { px: 1 / 16, pt: 1 / 12 };
const REM_PER_KEYWORD: Record<string, number> = {
  'xx-small': 0.6,
  'x-small': 0.75,
  small: 0.875,
  medium: 1,
  large: 1.125,
  'x-large': 1.5,
  'xx-large': 2,
};
const ALIGNMENT_VARIABLES = new Map([
  ['left', CSS_VARIABLES.leftAlignment],
  ['justify', CSS_VARIABLES.justifiedAlignment],
]);
const PREFIXED_PROPERTY =
  /^-(epub|webkit)-(?=writing-mode|text-orientation|text-emphasis|text-align-last|line-break|word-break|text-underline-position)/;

function getRemSize(node: CssNode): number | undefined {
  if (node.type === 'Identifier') return REM_PER_KEYWORD[node.name.toLowerCase()];
  if (node.type !== 'Dimension') return undefined;
  const remPerUnit = REM_PER_UNIT[node.unit.toLowerCase()];
  return remPerUnit && remPerUnit * Number(node.value);
}

/** Returns the replacement that lets the reading settings control `node`, or null to keep it. */
function rewriteValue(property: string, node: CssNode): string | null {
  if (node.type === 'Dimension' && node.unit.toLowerCase() === 'vh')
    return `calc(${node.value}*var(${CSS_VARIABLES.viewportHeightUnit},1vh))`;
  if (property === 'text-align' && node.type === 'Identifier') {
    const variable = ALIGNMENT_VARIABLES.get(node.name.toLowerCase());
    return variable ? `var(${variable},${node.name})` : null;
  }
  // Absolute text sizes become rem, so that they follow the font size. At 16px nothing changes.
  const remSize = /^(font|font-size|line-height)$/.test(property) && getRemSize(node);
  return remSize ? `${Number(remSize.toFixed(4))}rem` : null;
}

function rewriteDeclaration(declaration: Declaration): void {
  declaration.property = declaration.property.replace(PREFIXED_PROPERTY, '').replace(/^-epub-/, '-webkit-');
  if (declaration.value.type !== 'Value') return;
  declaration.value.children = declaration.value.children.map((node): CssNode => {
    const value = rewriteValue(declaration.property.toLowerCase(), node);
    return value === null ? node : { type: 'Raw', value };
  });
}

function rewriteTree(tree: CssNode, base: ContainerFile, collector: ResourceCollector): string {
  walkCss(tree, (node) => {
    if (node.type === 'Declaration') rewriteDeclaration(node);
    if (node.type === 'Url') node.value = collector.rewriteUrl(node.value, base) ?? 'data:,';
    // The URL of a namespace is an identifier, not a resource.
    return node.type === 'Atrule' && node.name === 'namespace' ? walkCss.skip : undefined;
  });
  return generateCss(tree);
}

function isAtRule(node: CssNode, name: string): node is Atrule {
  return node.type === 'Atrule' && node.name.toLowerCase() === name;
}

async function rewriteRules(
  css: string,
  base: ContainerFile,
  collector: ResourceCollector,
  visitedFiles: Set<ContainerFile>,
) {
  const { container } = collector.publication;
  const tree = parseCss(css, { parseRulePrelude: false, parseCustomProperty: true });
  let namespaceRules = '';
  let otherRules = '';
  for (const rule of tree.type === 'StyleSheet' ? tree.children.toArray() : []) {
    if (isAtRule(rule, 'import')) {
      const [target, mediaQuery] =
        rule.prelude?.type === 'AtrulePrelude' ? rule.prelude.children.toArray() : [];
      const file =
        target?.type === 'Url' || target?.type === 'String'
          ? container.resolveFile(target.value, base)
          : null;
      if (!file || visitedFiles.has(file)) continue;
      const imported = await rewriteRules(
        await container.readText(file),
        file,
        collector,
        visitedFiles.add(file),
      );
      namespaceRules += imported.namespaceRules;
      otherRules +=
        mediaQuery?.type === 'MediaQueryList'
          ? `@media ${generateCss(mediaQuery)}{${imported.otherRules}}`
          : imported.otherRules;
    } else if (isAtRule(rule, 'namespace')) {
      namespaceRules += generateCss(rule);
    } else {
      otherRules += rewriteTree(rule, base, collector);
    }
  }
  return { namespaceRules, otherRules };
}

/** Inlines `@import` rules and rewrites URLs, relative to the file `base`, and declarations. */
export async function rewriteStylesheet(
  css: string,
  base: ContainerFile,
  collector: ResourceCollector,
): Promise<string> {
  const { namespaceRules, otherRules } = await rewriteRules(css, base, collector, new Set([base]));
  return namespaceRules + otherRules;
}

export function rewriteInlineStyle(style: string, base: ContainerFile, collector: ResourceCollector): string {
  // An important inline declaration would override the reading theme.
  const declarations = style.replace(/!\s*important/gi, '');
  return rewriteTree(
    parseCss(declarations, { context: 'declarationList', parseCustomProperty: true }),
    base,
    collector,
  );
}
