/** Changes to a document that can be reverted together. */
export class DomEdits {
  private readonly undoSteps: (() => void)[] = [];

  clearText(node: Node): void {
    const { nodeValue } = node;
    node.nodeValue = '';
    this.undoSteps.push(() => (node.nodeValue = nodeValue));
  }

  insertAfter(previousSibling: Node, element: Element): void {
    previousSibling.parentNode?.insertBefore(element, previousSibling.nextSibling);
    this.undoSteps.push(() => element.remove());
  }

  setStyle({ style }: ElementCSSInlineStyle, property: string, value: string): void {
    const previousValue = style.getPropertyValue(property);
    const previousPriority = style.getPropertyPriority(property);
    style.setProperty(property, value, 'important');
    this.undoSteps.push(() => style.setProperty(property, previousValue, previousPriority));
  }

  revertEdits(): void {
    for (const undoStep of this.undoSteps.splice(0).reverse()) undoStep();
  }
}
