import { findSwiftSyntaxErrors } from './swift-syntax'

describe('findSwiftSyntaxErrors', () => {
  it('accepts valid Swift', () => {
    expect(findSwiftSyntaxErrors('func loadCount() async throws -> Int {\n  return 1\n}\n')).toEqual([])
  })

  it('reports an unclosed block', () => {
    expect(findSwiftSyntaxErrors('func loadCount() -> Int {\n  return 1\n')).not.toEqual([])
  })

  it('reports the line of an unexpected token', () => {
    expect(findSwiftSyntaxErrors('let first = 1\nlet second = = 2\n')).toEqual([expect.stringMatching(/^2:/)])
  })
})
