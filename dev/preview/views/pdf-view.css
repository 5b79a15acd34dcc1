.pdf-view {
  position: absolute;
  inset: 0;
  display: flex;
  outline: none;

  & > div {
    flex: 0 0 100%;
    min-width: 0;
    scroll-snap-align: center;
  }

  & canvas {
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}

.pdf-view-paged {
  overflow: auto hidden;
  scroll-snap-type: x mandatory;
}

.pdf-view-thumbnail {
  overflow: hidden;
  pointer-events: none;
}
