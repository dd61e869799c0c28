import { type ReactElement, type ReactNode, useRef, useState } from "react"
import { ScrollView, View } from "react-native"

import { spacing } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

import { ScrollIntoViewContext } from "./ScrollIntoViewContext"

const TOP_PADDING = spacing.sm
const BOTTOM_PADDING = spacing.xl

interface ScreenScrollViewProps {
  hasFooter: boolean
  children: ReactNode
}

/** The scrolling content of a `Screen`. A divider marks each edge that can cut the content off. */
export function ScreenScrollView({ hasFooter, children }: ScreenScrollViewProps): ReactElement {
  const styles = useStyles()
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const offsetRef = useRef(0)
  const [isScrolled, setIsScrolled] = useState(false)
  const [visibleHeight, setVisibleHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)
  const isOverflowing = visibleHeight > 0 && contentHeight - BOTTOM_PADDING > visibleHeight

  function scrollIntoView(view: View): void {
    if (!contentRef.current || visibleHeight === 0) return
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottomAlignedOffset = top + height + spacing.md - visibleHeight
      // A view taller than `visibleHeight` keeps its top visible.
      const y = Math.min(top, Math.max(offsetRef.current, bottomAlignedOffset))
      scrollViewRef.current?.scrollTo({ y, animated: false })
    })
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollViewRef}
        focusable
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        contentContainerStyle={styles.contentContainer}
        onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => {
          offsetRef.current = nativeEvent.contentOffset.y
          setIsScrolled(nativeEvent.contentOffset.y > TOP_PADDING)
        }}
      >
        <View ref={contentRef} style={styles.content}>
          <ScrollIntoViewContext value={{ visibleHeight, scrollIntoView }}>
            {children}
          </ScrollIntoViewContext>
        </View>
      </ScrollView>
      {isScrolled && <View style={[styles.divider, styles.top]} />}
      {hasFooter && isOverflowing && <View style={[styles.divider, styles.bottom]} />}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1 },
  contentContainer: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: TOP_PADDING,
    paddingBottom: BOTTOM_PADDING,
  },
  divider: { position: "absolute", width: "100%", height: 1, backgroundColor: colors.fieldBorder },
  top: { top: 0 },
  bottom: { bottom: 0 },
}))
