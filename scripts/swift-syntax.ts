import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'

import type { SgNode } from '@ast-grep/napi'

registerDynamicLanguage({ swift })

/** tree-sitter wraps text that it skips in an ERROR node, and inserts an empty leaf for a token that is missing. */
function listErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === ''))
    return [node]
  return node.children().flatMap(listErrorNodes)
}

/** One `line:column: message` per syntax error. */
export function findSwiftSyntaxErrors(source: string): string[] {
  return listErrorNodes(parse('swift', source).root()).map((node) => {
    const { line, column } = node.range().start
    const message = node.kind() === 'ERROR' ? `unexpected ${node.text().split('\n')[0]}` : `missing ${node.kind()}`
    return `${line + 1}:${column + 1}: ${message}`
  })
}
