.notification-banner {
  position: absolute;
  z-index: 10000;
  inset: 8px 8px auto;
  display: grid;
  grid-template: 'icon title time' auto 'icon body body' auto / 38px minmax(0, 1fr) auto;
  gap: 1px 10px;
  align-items: center;
  padding: 13px 14px;
  border-radius: 22px;
  background: light-dark(rgb(246 247 248 / 96%), rgb(44 50 55 / 96%));
  box-shadow: 0 8px 28px rgb(0 0 0 / 30%);
  backdrop-filter: blur(20px);
  color: light-dark(#14242c, #eef3f5);
  color-scheme: light dark;
  font:
    14px/18px Roboto_400Regular,
    system-ui;
  cursor: pointer;

  img {
    grid-area: icon;
    width: 38px;
    border-radius: 9px;
  }

  strong {
    grid-area: title;
    overflow: hidden;
    font:
      15px/19px Roboto_700Bold,
      system-ui;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  span {
    grid-area: body;
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  &::after {
    grid-area: time;
    content: 'now';
    font-size: 12px;
    opacity: 0.7;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .notification-banner {
    animation: notification-slide-in 250ms ease-out;
  }
}

@keyframes notification-slide-in {
  from {
    translate: 0 -120%;
  }
}
