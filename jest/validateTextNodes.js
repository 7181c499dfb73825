/** Throws for a string outside a Text, which is an error on a phone but not in the test renderer. */
export function validateTextNodes(nodes, parentType) {
  for (const node of [nodes ?? []].flat()) {
    if (typeof node !== 'string') {
      validateTextNodes(node.children, node.type);
    } else if (parentType !== 'Text') {
      throw new Error(`text=${JSON.stringify(node)} is a child of ${parentType}, expected Text`);
    }
  }
}
